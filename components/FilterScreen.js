import { countFilters, listRouteOptions, NO_FILTERS } from '../includes/departures/filters.js';
import { setStopFilters } from '../includes/stores/pinActions.js';
import RouteFilterCard from './departures/RouteFilterCard.js';
import { useBoard } from './departures/useBoard.js';
import { useVisibleStops } from './departures/useVisibleStops.js';
import { useTranslator } from './hooks/useTranslator.js';
import ActionButton from './layout/ActionButton.js';
import InlineStatus from './layout/InlineStatus.js';
import Paragraph from './layout/Paragraph.js';
import ScrollScreen from './layout/ScrollScreen.js';

export default function FilterScreen({ route }) {
    const { stopId } = route.params;
    const translate = useTranslator();
    const { board, pin, filters } = useBoard(stopId);
    useVisibleStops([stopId]);
    const options = listRouteOptions(board?.departures ?? [], filters);
    const handleChange = (changedFilters) => setStopFilters(stopId, changedFilters);

    return (
        <ScrollScreen>
            <Paragraph>{translate(pin ? 'board.filterText' : 'board.draftFilterText')}</Paragraph>
            {options.map((option) => (
                <RouteFilterCard
                    key={option.routeId}
                    route={option}
                    filters={filters}
                    onChange={handleChange}
                />
            ))}
            {options.length === 0 && <InlineStatus text={translate('board.noLines')} />}
            {countFilters(filters) > 0 && (
                <ActionButton
                    label={translate('board.clearFilters')}
                    onPress={() => handleChange(NO_FILTERS)}
                />
            )}
        </ScrollScreen>
    );
}
