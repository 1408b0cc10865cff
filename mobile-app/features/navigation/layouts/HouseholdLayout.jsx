import { Stack } from 'expo-router';

import { Deferred } from '../../../components';
import { ScheduleEffects } from '../../schedules';
import { renderScreenLayout } from '../components/renderScreenLayout';
import { STACK_SCREEN_OPTIONS } from '../constants/stackOptions';

/** The screens of a member: the drawer with its tabs, and every other screen on top. */
export function HouseholdLayout() {
  return (
    <>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(drawer)" />
      </Stack>
      <Deferred>
        <ScheduleEffects />
      </Deferred>
    </>
  );
}
