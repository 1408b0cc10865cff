import { i18n } from './instance';

const ERROR_CODE_PATTERN = /^([a-zA-Z]+)\.(\w+)$/;

/**
 * Translates an error code of the form '<namespace>.<key>'. Any other error gets a generic message.
 * @param error The code, or an object that holds it as `reason`, `errorCode` or `message`.
 * @param params Interpolation values; `error.params` by default.
 */
export function getErrorMessage(error, params = error?.params) {
  const errorCode = error?.reason ?? error?.errorCode ?? error?.message ?? error;
  const [, namespace, key] = ERROR_CODE_PATTERN.exec(errorCode) ?? [];
  const genericMessage = i18n.t('common:errors.unknown');
  if (!namespace) return genericMessage;
  return i18n.t(`${namespace}:errors.${key}`, { ...params, defaultValue: genericMessage });
}
