import type { TFunction } from 'i18next';

import { CREDIT_ROLES } from '@/formats/tags/credit-roles';

/** Translates a role that comes from a tag. A package's author may write any other role, which stays as it is. */
export function describeCreditRole(t: TFunction, role: string): string {
  const knownRole = CREDIT_ROLES.find(([, name]) => name === role);
  return knownRole ? t(`creditRoles.${knownRole[1]}`) : role;
}
