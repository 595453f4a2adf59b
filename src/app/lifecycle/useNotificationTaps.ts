import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '../../components/modals/overlayContext';
import { useOpenFilteredList } from '../../hooks/useOpenFilteredList';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { findNotificationDomains } from '../../rules/reminders/notificationId';
import { useAppStore } from '../../state/hooks';
import { selectionChanged } from '../../state/slices/listSlice';

export const useNotificationTaps = (): void => {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const { notifier } = useServices();
  const { closeAllOverlays } = useOverlays();
  const openFilteredList = useOpenFilteredList();

  const handleTap = useEffectEvent((notificationId: string): void => {
    const { domains, settings } = store.getState();
    const domainIds = findNotificationDomains(
      notificationId,
      domains,
      settings.leadDays,
    ).map(({ id }) => id);
    // The test notification has no domains, nor has one whose domains were deleted or renewed.
    if (domainIds.length === 0) {
      return;
    }
    closeAllOverlays();
    if (domainIds.length === 1) {
      // A selection beneath the detail screen would consume Android back.
      store.dispatch(selectionChanged(null));
      navigation.navigate('DomainDetail', { domainId: domainIds[0] });
    } else {
      openFilteredList({ subset: { label: 'From reminder', domainIds } });
    }
  });

  useEffect(() => notifier.subscribeToTaps(id => handleTap(id)), [notifier]);
};
