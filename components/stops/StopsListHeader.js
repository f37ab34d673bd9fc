import { StyleSheet, View } from 'react-native';

import { stopFollowing } from '../../includes/activities/actions.js';
import { saveUserData, usePersistenceStore } from '../../includes/stores/persistence.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { SCREEN_MARGIN } from '../../includes/theme.js';
import FeedBanner from '../departures/FeedBanner.js';
import TrackedRow from '../departures/TrackedRow.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Banner from '../layout/Banner.js';
import Section from '../layout/Section.js';

/** The banners and the followed departures above the cards. */
export default function StopsListHeader({ visibleStopIds }) {
    const services = useServices();
    const translate = useTranslator();
    const sessions = useUserStore((state) => state.sessions);
    const hasUnsavedChanges = usePersistenceStore((state) => state.hasUnsavedChanges);
    const followedStopIds = sessions.map(({ boardStopId }) => boardStopId);

    return (
        <View style={styles.header}>
            <FeedBanner stopIds={[...visibleStopIds, ...followedStopIds]} style={styles.item} />
            {hasUnsavedChanges && (
                <Banner
                    text={translate('common.saveFailed')}
                    action={{ label: translate('common.retry'), onPress: saveUserData }}
                    style={styles.item}
                />
            )}
            {sessions.length > 0 && (
                <View style={styles.item}>
                    <Section title={translate('activities.following')}>
                        {sessions.map((session) => (
                            <TrackedRow
                                key={session.id}
                                snapshot={session}
                                removeIcon="stop-circle-outline"
                                removeLabel={translate('activities.stop')}
                                onRemove={() => stopFollowing(services, session)}
                            />
                        ))}
                    </Section>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
    item: { marginBottom: 12 },
});
