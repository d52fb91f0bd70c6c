import type { Inquiry, Sent, Talent } from '@nahstelle/contract';
import { useIsFocused } from '@react-navigation/native';
import { useApiAction, useApiList, type ApiAction, type Paged } from './api';

export const useTalent = (query: Sent<'searchTalent', 'query'>): Paged<Talent> =>
  useApiList('searchTalent', { query }, { enabled: useIsFocused(), keepPrevious: true, staleTime: 0 });
export const useInquiries = (): Paged<Inquiry> => useApiList('listInquiries', {});
export const useSendInquiry = (): ApiAction<'sendInquiry'> =>
  useApiAction('sendInquiry', { outdates: ['inquiry'], inForm: true });
export const useAnswerInquiry = (): ApiAction<'answerInquiry'> =>
  useApiAction('answerInquiry', { outdates: ['inquiry'], inForm: true });
