import { router } from 'expo-router';

export function openScheduled() {
  router.navigate('/scheduled');
}

export function openNewSchedule() {
  router.navigate('/scheduled/new');
}

export function openSchedule(schedule) {
  router.navigate(`/scheduled/${schedule.id}`);
}

export function openOccurrence({ schedule, date }) {
  router.navigate(`/scheduled/${schedule.id}/${date}`);
}
