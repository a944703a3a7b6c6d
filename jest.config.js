export default {
  projects: ['<rootDir>/{domain,server,app,test}/jest*.config.{js,cjs,mjs}'],
};
