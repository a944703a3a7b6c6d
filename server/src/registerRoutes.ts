import { registerBackupRoutes } from './backup/registerBackupRoutes';
import { registerExportRoute } from './exports/registerExportRoute';
import { registerDeviceRoutes } from './devices/registerDeviceRoutes';
import { registerDeleteFamilyRoute } from './family/registerDeleteFamilyRoute';
import type { Api } from './http/Api';
import { registerOpenApiRoute } from './http/openApi';
import { registerHealthRoute } from './http/registerHealthRoute';
import { registerImportRoute } from './imports/registerImportRoute';
import { registerInterestRoutes } from './interest/registerInterestRoutes';
import { registerInvitationRoutes } from './invitations/registerInvitationRoutes';
import { registerLiveRoute } from './live/registerLiveRoute';
import { registerMemberRoutes } from './members/registerMemberRoutes';
import { registerPairingRoutes } from './pairings/registerPairingRoutes';
import type { ServerContext } from './ServerContext';
import { registerSignInRoutes } from './signIn/registerSignInRoutes';
import { registerSyncRoutes } from './sync/registerSyncRoutes';

export function registerRoutes(api: Api, context: ServerContext): void {
  registerHealthRoute(api, context);
  registerOpenApiRoute(api);
  registerSignInRoutes(api, context);
  registerSyncRoutes(api, context);
  registerLiveRoute(api, context);
  registerInterestRoutes(api, context);
  registerDeleteFamilyRoute(api, context);
  registerImportRoute(api, context);
  registerExportRoute(api, context);
  registerBackupRoutes(api, context);
  registerInvitationRoutes(api, context);
  registerMemberRoutes(api, context);
  registerPairingRoutes(api, context);
  registerDeviceRoutes(api, context);
}
