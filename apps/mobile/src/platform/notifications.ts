import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { asErrand } from './errands';
import type { Notifications } from './types';

const channelId = 'handover';
let lastTurn: Promise<unknown> = Promise.resolve();

export const notifications: Notifications | null = {
  async allow() {
    // Android shows its question only once a channel exists.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(channelId, {
        name: 'Handover warnings',
        importance: AndroidImportance.HIGH,
      });
    return (await asErrand(requestPermissionsAsync)).granted;
  },

  replaceAll(dates, content) {
    const turn = lastTurn.then(async () => {
      await cancelAllScheduledNotificationsAsync();
      for (const date of dates)
        await scheduleNotificationAsync({
          content,
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId },
        });
    });
    lastTurn = turn.catch(() => {});
    return turn;
  },

  clear: () => lastTurn.then(cancelAllScheduledNotificationsAsync),
};
