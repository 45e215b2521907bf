import { router } from 'expo-router';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { useColors } from '@/hooks/useColors';
import { DENIED_TEXT, usePermission, type PermissionKind } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { PillButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Row';

function GrantedIcon() {
  return <Icon name="checkmark-circle" size={26} color={useColors().success} />;
}

interface PermissionRowProps {
  kind: PermissionKind;
  icon: IconName;
  title: string;
  purpose: string;
}

function PermissionRow({ kind, purpose, ...rowProps }: PermissionRowProps) {
  const colors = useColors();
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = usePermission(kind);

  if (status === 'granted') {
    return <Row {...rowProps} subtitle="Allowed" trailing={<GrantedIcon />} />;
  }
  if (status === 'unsupported') return <Row {...rowProps} subtitle="Not available on Android" />;
  if (status === 'denied') {
    return (
      <Row
        {...rowProps}
        subtitle={DENIED_TEXT}
        isSubtitleError
        trailing={<Icon name="open-outline" size={22} color={colors.secondaryText} />}
        onPress={() => openSystemSettings()}
      />
    );
  }
  return (
    <Row
      {...rowProps}
      subtitle={purpose}
      trailing={
        status && <PillButton label="Allow" subject={rowProps.title} onPress={requestPermission} />
      }
    />
  );
}

function HomeAccessRow() {
  const { statuses, listing } = useHomeHub(useSession().home.homeHub);
  const homeId = statuses[0]?.home.id;
  const href = homeId ? ({ pathname: '/edit-home', params: { homeId } } as const) : '/add-home';
  return (
    <Row
      icon="home"
      title="Home"
      subtitle={
        listing.hub ? statuses.map(({ home }) => home.name).join(', ') : 'Cameras, locks and lights'
      }
      trailing={
        listing.hub ? (
          <GrantedIcon />
        ) : (
          <PillButton label="Connect" subject="Home" onPress={() => router.navigate(href)} />
        )
      }
    />
  );
}

export function PermissionList() {
  return (
    <>
      <ListCard>
        <PermissionRow
          kind="event"
          icon="calendar"
          title="Calendars"
          purpose="Events, for the agenda"
        />
        <PermissionRow
          kind="reminder"
          icon="checkmark-done"
          title="Reminders"
          purpose="What is due"
        />
        <HomeAccessRow />
        <PermissionRow
          kind="photos"
          icon="image"
          title="Photos"
          purpose="One picture, for the wallpaper"
        />
      </ListCard>
      <Hint
        icon="shield-checkmark"
        text="No ads and no analytics. Camera pictures never leave your home."
      />
    </>
  );
}
