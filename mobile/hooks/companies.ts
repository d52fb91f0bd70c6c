import type { Company, LocatedAddress, Reply, Site, Team } from '@nahstelle/contract';
import { pickImage, upload } from '@/services/uploads';
import { keepAccount, useAccount } from './account';
import {
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
  type Action,
  type ApiAction,
  type Loaded,
  type Paged,
} from './api';

export const useCompany = (id: string): Loaded<Company> =>
  useApiQuery('getCompany', { params: { id } }, { staleTime: 0 });
export const useOwnCompany = (): Loaded<Company> => useCompany(useAccount().data?.recruiter?.companyId ?? '');
export const useTeam = (): Loaded<Team> => useApiQuery('getTeam', {});
export const useSites = (): Paged<Site> => useApiList('listSites', { query: { limit: 100 } });

export function useLocatedAddress(address: string): Loaded<LocatedAddress> {
  return useApiQuery('locateAddress', { body: { address } }, { enabled: address !== '', staleTime: 0 });
}

export function useInvitationPreview(token: string): Loaded<Reply<'previewInvitation'>> {
  return useApiQuery('previewInvitation', { body: { token } }, { staleTime: Infinity });
}

export const useCreateCompany = (): ApiAction<'createCompany'> =>
  useApiAction('createCompany', { outdates: ['account'], inForm: true });
export const useChangeCompany = (): ApiAction<'changeCompany'> =>
  useApiAction('changeCompany', { outdates: ['account', 'posting'], inForm: true });
export const useInvite = (): ApiAction<'invite'> => useApiAction('invite', { outdates: ['account'], inForm: true });
export const useRevokeInvitation = (): ApiAction<'revokeInvitation'> =>
  useApiAction('revokeInvitation', { outdates: ['account'] });
export const useAcceptInvitation = (): ApiAction<'acceptInvitation'> =>
  useApiAction('acceptInvitation', { inForm: true, onSuccess: keepAccount });
export const useChangeMember = (): ApiAction<'changeMember'> =>
  useApiAction('changeMember', { outdates: ['account'], inForm: true });
export const useHandOver = (): ApiAction<'handOver'> =>
  useApiAction('handOver', { outdates: ['account', 'conversation'], inForm: true });
export const useRemoveMember = (): ApiAction<'removeMember'> =>
  useApiAction('removeMember', { outdates: ['account', 'conversation'], inForm: true });

export function useUploadLogo(id: string): Action<void, Company | null> {
  return useAction(
    async () => {
      const file = await pickImage('logo');
      return file && upload('uploadLogo', { params: { id } }, { file });
    },
    { outdates: ['account', 'posting'] }
  );
}
