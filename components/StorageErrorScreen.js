import { loadStores, resetCorruptStores } from '../includes/stores/persistence.js';
import { useServices } from './hooks/useServices.js';
import { useTranslator } from './hooks/useTranslator.js';
import ActionButton from './layout/ActionButton.js';
import EmptyState from './layout/EmptyState.js';
import ScrollScreen from './layout/ScrollScreen.js';

/** `status` is 'unreadable' or 'corrupt'. */
export default function StorageErrorScreen({ status }) {
    const services = useServices();
    const translate = useTranslator();
    return (
        <ScrollScreen>
            <EmptyState
                icon="database-alert-outline"
                title={translate('common.loadFailedTitle')}
                text={translate(`common.${status}`)}
            >
                <ActionButton
                    variant="filled"
                    label={translate('common.retry')}
                    onPress={() => loadStores(services)}
                />
                {status === 'corrupt' && (
                    <ActionButton
                        variant="plain"
                        label={translate('common.startOver')}
                        onPress={() => resetCorruptStores(services)}
                    />
                )}
            </EmptyState>
        </ScrollScreen>
    );
}
