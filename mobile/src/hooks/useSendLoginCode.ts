import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestLoginCode } from '../api/generated';
import { useLanguage } from './useLanguage';

/** Returns a mutation that emails a login code to an address, in the app's language. */
export function useSendLoginCode(): UseMutationResult<unknown, Error, string> {
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => requestLoginCode({ body: { email, language } }) });
}
