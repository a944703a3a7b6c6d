import { DAY_MS } from '@bank/domain/calendar/durations';
import { joinFamily } from '../../../dev/api/familyMembers';
import { createFamily } from '../../../dev/api/familyClient';
import { pullPage } from '../../../test/support/changes';
import { runConcurrently } from '../../../test/support/runConcurrently';
import { generateEmail } from '../../../test/support/startBackend';
import { startInbox } from '../../../test/support/startInbox';
import { createSmtpCodeSender } from '../../src/signIn/createSmtpCodeSender';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createFamily();
});

const postInvitation = (email) => owner.request('POST', '/invitations', { email });
const createInvitation = (email) => owner.requestJson('POST', '/invitations', { email });
const acceptInvitation = (user, { id }) => user.request('POST', `/invitations/${id}/accept`);
const listSent = async () => (await owner.requestJson('GET', '/invitations')).invitations;
const listReceived = async (user) =>
  (await user.requestJson('GET', '/invitations/received')).invitations;

describe('inviting', () => {
  test('sends a mail to the normalized address', async () => {
    await createInvitation(' Dad@Example.com ');
    expect(server.sentInvitations.at(-1)).toMatchObject({
      email: 'dad@example.com',
      invitation: { bankName: 'Maple Bank', inviterEmail: owner.email },
    });
  });

  test('gives the same answer for an address with a bank and for an unknown one', async () => {
    const known = await createInvitation((await server.createFamily()).email);
    const unknown = await createInvitation(generateEmail());
    expect(known).toEqual({ ...unknown, id: known.id, email: known.email });
  });

  test('the same address again renews its one invitation', async () => {
    const first = await createInvitation('dad@example.com');
    server.clock.advanceTime(DAY_MS);
    await createInvitation('dad@example.com');
    const expiresAt = new Date(Date.parse(first.expiresAt) + DAY_MS).toISOString();
    expect(await listSent()).toEqual([{ ...first, expiresAt }]);
  });

  test('a member is refused', async () => {
    expect((await postInvitation(owner.email)).status).toBe(409);
  });

  test('stops at 8 members and invitations, under simultaneous requests', async () => {
    await joinFamily(owner, await server.signIn());
    await runConcurrently(10, () => postInvitation(generateEmail()));
    expect(await listSent()).toHaveLength(6);
  });

  test('sends one address at most 3 mails a day', async () => {
    for (let count = 0; count < 3; count += 1) await createInvitation('dad@example.com');
    expect((await postInvitation('dad@example.com')).status).toBe(429);
  });

  test('sends at most 20 mails a day for one family, withdrawn or not', async () => {
    for (let count = 0; count < 20; count += 1) {
      const { id } = await createInvitation(generateEmail());
      await owner.requestJson('DELETE', `/invitations/${id}`);
    }
    expect((await postInvitation(generateEmail())).status).toBe(429);
  });

  test('stores nothing when the mail fails', async () => {
    const { codeSender } = server.context;
    jest.spyOn(codeSender, 'sendInvitation').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    expect((await postInvitation(generateEmail())).status).toBe(503);
    expect(await listSent()).toEqual([]);
  });

  test("puts the bank's name only in the mail's plain-text body", async () => {
    const inbox = await startInbox();
    try {
      const sender = createSmtpCodeSender(inbox.url, 'bank@example.com', 'https://bank.example');
      const details = { bankName: '<b>Maple</b>', inviterEmail: 'mum@example.com' };
      await sender.sendInvitation('dad@example.com', details);
      const [headers, body] = (await inbox.readMessage('dad@example.com')).split('\r\n\r\n');
      expect(headers).toContain('Content-Type: text/plain');
      expect(headers).not.toMatch(/Maple|mum@/);
      expect(body.replaceAll('=\r\n', '')).toContain('"<b>Maple</b>"');
    } finally {
      await inbox.stop();
    }
  });
});

describe('an invited user', () => {
  let user;
  let invitation;

  beforeEach(async () => {
    invitation = await createInvitation(generateEmail());
    user = await server.signIn(invitation.email);
  });

  test('sees the bank and who invited them', async () => {
    expect(await listReceived(user)).toEqual([
      { id: invitation.id, bankName: 'Maple Bank', inviterEmail: owner.email },
    ]);
  });

  test('is not joined by signing in', async () => {
    expect(await owner.pullRows('members')).toHaveLength(1);
  });

  test('becomes a parent by accepting', async () => {
    await acceptInvitation(user, invitation);
    expect(await pullPage(user)).toMatchObject({
      actor: { role: 'PARENT' },
      families: [{ id: owner.id }],
    });
  });

  test.each([
    ['declined', () => user.requestJson('POST', `/invitations/${invitation.id}/decline`)],
    ['withdrawn', () => owner.requestJson('DELETE', `/invitations/${invitation.id}`)],
    ['7 days old', () => server.clock.advanceTime(7 * DAY_MS)],
    ['from a deleted bank', () => owner.requestJson('DELETE', '/family')],
  ])('can neither see nor accept an invitation that is %s', async (_state, endInvitation) => {
    await endInvitation();
    expect(await listReceived(user)).toEqual([]);
    expect((await acceptInvitation(user, invitation)).status).toBe(404);
  });

  test('who has a bank is told so, and keeps it', async () => {
    const ownFamily = await createFamily(user, { bankName: 'Own Bank' });
    const response = await acceptInvitation(user, invitation);
    expect([response.status, await response.json()]).toEqual([
      409,
      { message: 'You already have a bank' },
    ]);
    expect(await ownFamily.pullRows('families')).toMatchObject([{ bankName: 'Own Bank' }]);
  });

  test('joins only one of two families whose invitations are accepted at once', async () => {
    const other = await server.createFamily();
    const otherInvitation = await other.requestJson('POST', '/invitations', { email: user.email });
    const responses = await Promise.all([
      acceptInvitation(user, invitation),
      acceptInvitation(user, otherInvitation),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test("leaves no address in the inviting family's rows after Delete all data", async () => {
    await (await createFamily(user)).requestJson('DELETE', '/family');
    expect(await listSent()).toEqual([]);
  });

  test('has their address erased by the scheduler once the invitation expires', async () => {
    server.clock.advanceTime(7 * DAY_MS);
    await server.runDueWork();
    const rows = await server.database.query('select email from invitations');
    expect(rows).not.toContainEqual({ email: user.email });
  });
});
