import { useState } from 'react';
import { Divider } from 'react-native-paper';

import { getPinName } from '../includes/stops/catalogue.js';
import { setWidgetPin, useUserStore } from '../includes/stores/userStore.js';
import { findWidgetPin, listWidgetStopIds, WIDGET_FAMILIES } from '../includes/widgets/families.js';
import { useTranslator } from './hooks/useTranslator.js';
import ActionButton from './layout/ActionButton.js';
import AppIcon from './layout/AppIcon.js';
import Card from './layout/Card.js';
import EmptyState from './layout/EmptyState.js';
import ListRow from './layout/ListRow.js';
import OptionList from './layout/OptionList.js';
import Paragraph from './layout/Paragraph.js';
import ScrollScreen from './layout/ScrollScreen.js';
import { useVisibleStops } from './departures/useVisibleStops.js';

const FAMILY_ICONS = {
    small: 'square-rounded-outline',
    medium: 'card-outline',
    lockRect: 'card-text-outline',
    lockInline: 'text-short',
};

function FamilyCard({ family }) {
    const translate = useTranslator();
    const pins = useUserStore((state) => state.pins);
    const selectedPinId = useUserStore((state) => findWidgetPin(state, family)?.id ?? null);
    const [isExpanded, setIsExpanded] = useState(false);

    function formatPin(pinId) {
        return pinId === null
            ? translate('widgets.noStop')
            : getPinName(pins.find(({ id }) => id === pinId));
    }

    function selectPin(pinId) {
        setWidgetPin(family, pinId);
        setIsExpanded(false);
    }

    return (
        <Card>
            <ListRow
                aria-expanded={isExpanded}
                leading={<AppIcon name={FAMILY_ICONS[family]} size={28} color="primary" />}
                title={translate(`widgets.${family}`)}
                subtitle={formatPin(selectedPinId)}
                trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <>
                    <Divider />
                    <OptionList
                        options={[...pins.map(({ id }) => id), null]}
                        value={selectedPinId}
                        formatOption={formatPin}
                        onChange={selectPin}
                    />
                </>
            )}
        </Card>
    );
}

export default function WidgetSetupScreen({ navigation }) {
    const translate = useTranslator();
    const userData = useUserStore();

    useVisibleStops(listWidgetStopIds(userData));

    if (userData.pins.length === 0) {
        return (
            <ScrollScreen>
                <EmptyState
                    icon="widgets-outline"
                    title={translate('stops.emptyTitle')}
                    text={translate('widgets.noPins')}
                >
                    <ActionButton
                        variant="filled"
                        label={translate('stops.add')}
                        onPress={() => navigation.navigate('Search')}
                    />
                </EmptyState>
            </ScrollScreen>
        );
    }
    return (
        <ScrollScreen>
            {Object.keys(WIDGET_FAMILIES).map((family) => (
                <FamilyCard key={family} family={family} />
            ))}
            <Paragraph>{translate('widgets.intro')}</Paragraph>
        </ScrollScreen>
    );
}
