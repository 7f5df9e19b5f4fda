import { router } from 'expo-router';
import { useEffect } from 'react';
import { keepAlertsScheduled } from '@/lib/alerts/alerts';
import { alertScheduler } from '@/lib/device/notifications';
import { followTraveller } from '@/lib/places/location';
import { useToday } from '@/lib/time/useToday';

function showPrayerTimes() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/prayer');
}

/** Keeps the location and the alerts current, whichever screen is open. */
export function PrayerServices() {
  const today = useToday();
  useEffect(() => followTraveller(), []);
  // Starts afresh at midnight, which moves the week on.
  useEffect(() => keepAlertsScheduled(), [today]);
  useEffect(() => alertScheduler.onTap(showPrayerTimes), []);
  return null;
}
