import { refuseWithReason } from '@bank/domain/changes/refusal';
import { canManageDevice } from '@bank/domain/family/permissions';
import { devicesResponseSchema } from '@bank/domain/protocol/devices';
import { type Api, NO_CONTENT } from '../http/Api';
import { HttpError, RefusalError } from '../http/HttpError';
import { idParamsSchema } from '../http/idParamsSchema';
import type { ServerContext } from '../ServerContext';
import { getMembership, getSession } from '../sessions/requestIdentity';
import { listDevices } from './listDevices';

export function registerDeviceRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/devices',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'List the signed-in devices that the caller may sign out',
        response: { 200: devicesResponseSchema },
      },
    },
    async (request) => {
      const { familyId, actor } = getMembership(request);
      const devices = await listDevices(context, familyId, getSession(request).id);
      return { devices: devices.filter((device) => canManageDevice(actor, device.actor)) };
    },
  );

  api.delete(
    '/devices/:id',
    {
      config: { access: 'parent' },
      schema: { summary: 'Sign a device out', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { familyId, actor } = getMembership(request);
      const devices = await listDevices(context, familyId, getSession(request).id);
      const device = devices.find((candidate) => candidate.id === id);
      if (!device) throw new HttpError(404, 'This device is not signed in');
      if (!canManageDevice(actor, device.actor))
        throw new RefusalError(refuseWithReason('FORBIDDEN'));

      await context.db.deleteFrom('sessions').where('id', '=', id).execute();
      return reply.code(204).send(null);
    },
  );
}
