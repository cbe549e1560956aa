import { useTranslateError } from '../../i18n';
import { decodeFieldError } from '../../providers';

/** Returns a function that translates a form schema's issue, if there is one. */
export function useTranslateFieldError() {
  const translateError = useTranslateError();
  return (issue: { message?: string } | undefined) =>
    issue?.message && translateError(decodeFieldError(issue.message)).description;
}
