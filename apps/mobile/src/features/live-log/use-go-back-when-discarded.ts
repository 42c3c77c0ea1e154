import type { Night } from '@tune-tracker/core/api/nights.ts';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { isProvisionalNight } from './queue/night-view.ts';

/** Leaves the screen of a provisional night when the player discards its start. */
export function useGoBackWhenDiscarded(night: Night | undefined): void {
  const navigation = useAppNavigation();
  const wasProvisionalRef = useRef(false);
  useEffect(() => {
    if (night === undefined && wasProvisionalRef.current) navigation.goBack();
    wasProvisionalRef.current = night !== undefined && isProvisionalNight(night);
  }, [night, navigation]);
}
