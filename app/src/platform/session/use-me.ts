import type { Me } from '@coulisses/contract/account';
import { createContext, useContext } from 'react';

export type Member = Me & { profile: NonNullable<Me['profile']> };

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in person, on the screens that only members reach. */
export function useMe(): Member {
  return useContext(MeContext) as Member;
}

export function useOptionalMe(): Me | undefined {
  return useContext(MeContext);
}

export function useManagedOrganisations(): Me['organisations'] {
  return useMe().organisations.filter(({ role }) => role === 'admin');
}
