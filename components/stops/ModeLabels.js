import { MODE_STYLES } from '../../includes/modes.js';
import { useTranslator } from '../hooks/useTranslator.js';
import IconLabel from '../layout/IconLabel.js';

export default function ModeLabels({ modes }) {
    const translate = useTranslator();
    return modes.map((mode) => (
        <IconLabel
            key={mode}
            icon={MODE_STYLES[mode].icon}
            text={translate(`departures.${mode}`)}
        />
    ));
}
