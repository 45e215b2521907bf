import { router } from 'expo-router';
import { StateCard } from '../ui/StateCard';

export function NoHomeCard() {
  return (
    <StateCard
      icon="home"
      title="No home found — set up a home with your TV as hub"
      text="Connect your Home Assistant to show its cameras, locks, lights and weather on the board."
      action={{ label: 'Add a home', onPress: () => router.navigate('/add-home') }}
    />
  );
}
