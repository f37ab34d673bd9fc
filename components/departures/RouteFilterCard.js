import { isExcluded, toggleDirection, toggleRoute } from '../../includes/departures/filters.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppIcon from '../layout/AppIcon.js';
import Card from '../layout/Card.js';
import ListRow from '../layout/ListRow.js';
import LineBadge from './LineBadge.js';

function CheckboxRow({ isChecked, ...props }) {
    const checkbox = isChecked ? (
        <AppIcon name="checkbox-marked" color="primary" />
    ) : (
        <AppIcon name="checkbox-blank-outline" color="outline" />
    );
    return <ListRow role="checkbox" aria-checked={isChecked} trailing={checkbox} {...props} />;
}

/** The checkboxes of one line and its directions. `route` is an item of listRouteOptions. */
export default function RouteFilterCard({ route, filters, onChange }) {
    const translate = useTranslator();
    const isIncluded = !filters.excludedRouteIds.includes(route.routeId);
    return (
        <Card>
            <CheckboxRow
                isChecked={isIncluded}
                leading={<LineBadge route={route} />}
                title={`${translate(`departures.${route.mode}`)} ${route.shortName}`}
                subtitle={route.isRunning ? null : translate('board.notRunning')}
                onPress={() => onChange(toggleRoute(filters, route.routeId))}
            />
            {isIncluded &&
                route.directions.map((option) => (
                    <CheckboxRow
                        key={option.direction}
                        isChecked={!isExcluded(option, filters)}
                        leading={<AppIcon name="subdirectory-arrow-right" size={18} />}
                        title={translate('board.towards', {
                            destination: option.headsigns.join(' / '),
                        })}
                        onPress={() => onChange(toggleDirection(filters, option))}
                    />
                ))}
        </Card>
    );
}
