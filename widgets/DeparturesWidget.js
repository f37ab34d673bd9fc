import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    shapes,
    strikethrough,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

// Babel compiles this function to a string that runs in the widget extension, so every constant and
// helper is inside it. `props` is an entry from includes/widgets/timeline.js.
function DeparturesWidget(props, environment) {
    'widget';

    const family = environment.widgetFamily;
    const editorStopId = environment.configuration?.stopId ?? 'default';
    const stopId = editorStopId === 'default' ? props.stopIdsByFamily[family] : editorStopId;
    const stop = props.stops[stopId];

    // Tinted and Lock Screen rendering discard hues, so only full-colour rendering uses any.
    const hasColor = environment.widgetRenderingMode === 'fullColor';
    const PRIMARY = { type: 'hierarchical', style: 'primary' };
    const SECONDARY = { type: 'hierarchical', style: 'secondary' };
    const colors =
        environment.colorScheme === 'dark'
            ? { background: '#1A2527', live: '#8FDDB0', warning: '#FFC178', error: '#FFA59E' }
            : { background: '#F5FAFB', live: '#2A5E3E', warning: '#7A4A0C', error: '#923330' };
    const rootModifiers = [
        containerBackground(hasColor ? colors.background : 'clear', 'widget'),
        widgetURL(stop ? props.stopUrlPrefix + encodeURIComponent(stopId) : props.setupUrl),
    ];

    function decodeRow([
        line,
        destination,
        timeText,
        statusText,
        spokenTime,
        tone,
        fillColor,
        textColor,
        isPill,
    ]) {
        const spokenDestination = destination
            .replace(/[⟳↻]/, props.clockwiseText)
            .replace(/[⟲↺]/, props.anticlockwiseText);
        const spokenText = `${line}, ${spokenDestination}, ${spokenTime}`;
        return {
            line,
            destination,
            timeText,
            statusText,
            spokenText,
            tone,
            fillColor,
            textColor,
            isPill,
        };
    }

    function renderText(
        text,
        { size, style = PRIMARY, weight = 'medium', isStruck = false, priority = 0, lineCount = 1 },
    ) {
        const modifiers = [
            font({ size, weight, design: 'rounded' }),
            monospacedDigit(),
            foregroundStyle(style),
            strikethrough({ isActive: isStruck, pattern: 'solid' }),
            lineLimit(lineCount),
            layoutPriority(priority),
        ];
        return <Text modifiers={modifiers}>{text}</Text>;
    }

    function renderBadge(row) {
        if (!hasColor) {
            return renderText(row.line, { size: 13, weight: 'bold', priority: 2 });
        }
        const modifiers = [
            font({ size: 12, weight: 'bold', design: 'rounded' }),
            foregroundStyle(row.textColor),
            lineLimit(1),
            minimumScaleFactor(0.6),
            frame({ width: 34, height: 19 }),
            background(
                row.fillColor,
                row.isPill ? shapes.capsule() : shapes.roundedRectangle({ cornerRadius: 4 }),
            ),
        ];
        return <Text modifiers={modifiers}>{row.line}</Text>;
    }

    function renderRow(row, index) {
        const isStruck = row.tone === 'error';
        const isLockScreen = family === 'accessoryRectangular';
        const modifiers = [accessibilityElement('ignore'), accessibilityLabel(row.spokenText)];
        const destination = renderText(row.destination, {
            size: family === 'systemMedium' ? 14 : 12,
            isStruck,
        });
        const status = renderText(row.statusText, {
            size: 11,
            style: (hasColor && colors[row.tone]) || SECONDARY,
            weight: 'semibold',
            priority: 1,
        });
        const time = renderText(row.timeText, {
            size: isLockScreen ? 13 : 17,
            style: stop.isLive ? PRIMARY : SECONDARY,
            weight: 'bold',
            isStruck,
            priority: 2,
        });
        if (family === 'systemSmall') {
            return (
                <VStack key={index} alignment="leading" spacing={1} modifiers={modifiers}>
                    <HStack spacing={5}>
                        {renderBadge(row)}
                        {destination}
                    </HStack>
                    <HStack spacing={5}>
                        {time}
                        {status}
                    </HStack>
                </VStack>
            );
        }
        return (
            <HStack key={index} spacing={isLockScreen ? 3 : 6} modifiers={modifiers}>
                {renderBadge(row)}
                {destination}
                <Spacer minLength={0} />
                {isLockScreen && row.tone === 'live' ? null : status}
                {time}
            </HStack>
        );
    }

    const rows = (stop?.rows ?? []).slice(0, family === 'systemMedium' ? 4 : 2).map(decodeRow);
    const message = stop ? stop.message : props.chooseStopText;

    // iOS draws one line of text for this family: two departures while they are live and on
    // schedule, otherwise the first one with its status and the data's age.
    function formatInlineText() {
        const texts = rows.map(
            (row) =>
                `${row.line} ${row.timeText}${row.tone === 'live' ? '' : ` (${row.statusText})`}`,
        );
        return stop.isLive ? texts.join(' · ') : `${texts[0]} · ${stop.updatedText}`;
    }

    if (family === 'accessoryInline') {
        const spokenText =
            message ??
            [stop.name]
                .concat(
                    rows.map((row) => row.spokenText),
                    stop.updatedText,
                )
                .join(', ');
        return (
            <Text modifiers={[accessibilityLabel(spokenText)].concat(rootModifiers)}>
                {message ?? formatInlineText()}
            </Text>
        );
    }

    const isCompact = family === 'accessoryRectangular';
    return (
        <VStack alignment="leading" spacing={isCompact ? 0 : 3} modifiers={rootModifiers}>
            {stop ? renderText(stop.name, { size: isCompact ? 12 : 13, weight: 'bold' }) : null}
            {rows.map(renderRow)}
            {message
                ? renderText(message, { size: isCompact ? 12 : 15, lineCount: isCompact ? 2 : 3 })
                : null}
            <Spacer minLength={0} />
            <HStack>
                {stop?.updatedText
                    ? renderText(stop.updatedText, { size: 10, style: SECONDARY })
                    : null}
                <Spacer minLength={0} />
            </HStack>
        </VStack>
    );
}

// What a widget shows before the app has written a timeline.
const INITIAL_PROPS = {
    stops: {},
    stopIdsByFamily: {},
    chooseStopText: 'Choose a stop',
    setupUrl: 'kieztakt://widgets',
};

export default createWidget('DeparturesWidget', DeparturesWidget, INITIAL_PROPS);
