import type { ComponentType, PropsWithChildren } from 'react';
import { onDemand } from '../../ui/on-demand';

export const ownerScreens = onDemand(() => import('./owner-screens'));

/** What a route file behind the sign-in exports. */
export const ownerScreen = (name: Exclude<keyof typeof import('./owner-screens'), 'openAhead'>) =>
  function OwnerScreen({ children }: PropsWithChildren) {
    const { module, error } = ownerScreens.useLoaded();
    if (error) throw error;
    const Screen: ComponentType<PropsWithChildren> | undefined = module?.[name];
    return Screen && <Screen>{children}</Screen>;
  };
