import { router } from 'expo-router';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { EditorScreen } from '@/components/EditorScreen';
import { HomeRow } from '@/components/homes/HomeRow';
import { NoHomeCard } from '@/components/homes/NoHomeCard';
import { AppButton } from '@/components/ui/AppButton';
import { ListCard } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { useSession } from '@/hooks/useSession';

export default function HomesScreen() {
  const { statuses } = useHomeHub(useSession().home.homeHub);
  return (
    <EditorScreen title="Homes" button="menu">
      {statuses.length === 0 ? (
        <NoHomeCard />
      ) : (
        <>
          <ListCard>
            {statuses.map((status) => (
              <HomeRow key={status.home.id} {...status} />
            ))}
          </ListCard>
          <AppButton label="Add a home" onPress={() => router.navigate('/add-home')} />
          <Hint icon="tv-outline" text="Each TV signs in to a home once, under TV Settings." />
        </>
      )}
    </EditorScreen>
  );
}
