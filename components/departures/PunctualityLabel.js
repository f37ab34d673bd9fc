import { getStatusTone, isPredictionStale } from '../../includes/departures/display.js';
import { formatStatus, joinDetails } from '../../includes/departures/labels.js';
import { TONES } from '../../includes/theme.js';
import { useTranslator } from '../hooks/useTranslator.js';
import IconLabel from '../layout/IconLabel.js';
import Tag from '../layout/Tag.js';

/** The delay badge of a departure or trip stop. A stale prediction is dimmed and says so. */
export default function PunctualityLabel({ departure, freshness }) {
    const translate = useTranslator();
    const tone = getStatusTone(departure, freshness);
    const text = joinDetails([
        formatStatus(departure, translate),
        isPredictionStale(departure, freshness) && translate('status.notLive'),
    ]);
    return tone === 'warning' || tone === 'error' ? (
        <Tag tone={tone} text={text} />
    ) : (
        <IconLabel color={TONES[tone].text} text={text} />
    );
}
