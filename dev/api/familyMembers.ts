import { type ApiClient, authorizeClient } from './apiClient';

/** `owner` invites `user`, who accepts. */
export async function joinFamily(
  owner: ApiClient,
  user: ApiClient & { email: string },
): Promise<void> {
  const { id } = await owner.requestJson<{ id: string }>('POST', '/invitations', {
    email: user.email,
  });
  await user.requestJson('POST', `/invitations/${id}/accept`);
}

export async function issuePairingCode(parent: ApiClient, childId: string): Promise<string> {
  const { code } = await parent.requestJson<{ code: string }>('POST', '/pairings', { childId });
  return code;
}

/** Pairs a device for `childId`, and returns its authorized client. */
export async function pairChildDevice(
  parent: ApiClient,
  childId: string,
  deviceName = 'Tablet',
): Promise<ApiClient> {
  const code = await issuePairingCode(parent, childId);
  const { accessToken } = await parent.requestJson<{ accessToken: string }>(
    'POST',
    '/auth/pairing',
    { code, deviceName },
  );
  return authorizeClient(parent, accessToken);
}
