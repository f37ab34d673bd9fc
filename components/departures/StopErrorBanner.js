import { isStopPauseCode } from '../../includes/departures/schedule.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Banner from '../layout/Banner.js';

/** Names an error that concerns one stop only. FeedBanner names the others. */
export default function StopErrorBanner({ errorCode, style }) {
    const translate = useTranslator();
    return (
        isStopPauseCode(errorCode) && (
            <Banner text={translate(`feedErrors.${errorCode}`)} style={style} />
        )
    );
}
