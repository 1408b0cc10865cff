import { Stack } from 'expo-router';

import { Deferred } from '../../../components';
import { ScheduleEffects } from '../../schedules';
import { renderScreenLayout } from '../components/renderScreenLayout';

/** The screens of a member: the drawer with its tabs, and every other screen on top. */
export function HouseholdLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(drawer)" />
      </Stack>
      <Deferred>
        <ScheduleEffects />
      </Deferred>
    </>
  );
}
