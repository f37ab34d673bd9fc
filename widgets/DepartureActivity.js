import {
    Circle,
    HStack,
    Image,
    ProgressView,
    Spacer,
    Text,
    VStack,
    ZStack,
} from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityHidden,
    accessibilityLabel,
    activityBackgroundTint,
    background,
    font,
    foregroundStyle,
    frame,
    labelsHidden,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    multilineTextAlignment,
    padding,
    progressViewStyle,
    shapes,
    strikethrough,
    tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

// Babel compiles this function to a string that runs in the widget extension, so every constant and
// helper is inside it. `props` comes from includes/activities/content.js.
function DepartureActivity(props, environment) {
    'widget';

    // The background is black in every presentation. The always-on display dims it, so secondary
    // text is then white too.
    const WHITE = '#FFFFFF';
    const secondaryColor = environment.isLuminanceReduced ? WHITE : '#B4C4C7';
    const toneColors = {
        live: '#8FDDB0',
        warning: '#FFC178',
        error: '#FFA59E',
        neutral: secondaryColor,
    };
    const isStale = environment.isStale || props.isStale;
    const wasDue = isStale && props.staleReason === 'departed' && !props.isCancelled;
    const hasCountdown = !props.isCancelled && !wasDue;
    const statusColor = toneColors[isStale && !props.isCancelled ? 'neutral' : props.tone];
    const timeColor =
        isStale || props.tone === 'warning' || props.isCancelled ? statusColor : WHITE;
    const timerInterval = {
        lower: new Date(props.timerStart),
        upper: new Date(props.departureTime),
    };
    const spokenModifiers = [
        accessibilityElement('ignore'),
        accessibilityLabel(isStale ? `${props.spokenText}, ${props.staleText}` : props.spokenText),
    ];

    function getSymbolName() {
        if (props.isCancelled) {
            return 'xmark.circle.fill';
        }
        if (isStale) {
            return 'clock.arrow.circlepath';
        }
        return { late: 'exclamationmark.triangle.fill', early: 'hare.fill', planned: 'calendar' }[
            props.punctuality
        ];
    }

    function getTextModifiers(size, color, weight) {
        return [
            font({ size, weight, design: 'rounded' }),
            monospacedDigit(),
            foregroundStyle(color),
            lineLimit(1),
        ];
    }

    function renderText(
        text,
        { size = 14, color = secondaryColor, weight = 'medium', isStruck = false, priority = 0 },
    ) {
        const modifiers = getTextModifiers(size, color, weight).concat([
            strikethrough({ isActive: isStruck, pattern: 'solid' }),
            layoutPriority(priority),
        ]);
        return text === '' ? null : <Text modifiers={modifiers}>{text}</Text>;
    }

    function renderSymbol(size) {
        const systemName = getSymbolName();
        return systemName ? (
            <Image systemName={systemName} size={size} color={statusColor} />
        ) : null;
    }

    function renderLineName(size, width, height) {
        const modifiers = getTextModifiers(size, props.badge.textColor, 'bold').concat([
            minimumScaleFactor(0.5),
            frame({ width, height }),
        ]);
        return <Text modifiers={modifiers}>{props.line}</Text>;
    }

    function renderBadge(size) {
        const shape = props.badge.isPill
            ? shapes.capsule()
            : shapes.roundedRectangle({ cornerRadius: 5 });
        return (
            <ZStack
                modifiers={[padding({ horizontal: 3 }), background(props.badge.fillColor, shape)]}
            >
                {renderLineName(size, size * 2.5, size * 1.65)}
            </ZStack>
        );
    }

    // A timer Text takes all the width offered, so its frame is fixed. "1:29:00" scales down to fit.
    function renderCountdown(size, width) {
        const modifiers = getTextModifiers(size, timeColor, 'bold').concat([
            strikethrough({ isActive: props.isCancelled, pattern: 'solid' }),
            minimumScaleFactor(0.6),
            multilineTextAlignment('trailing'),
            frame({ width, alignment: 'trailing' }),
        ]);
        return hasCountdown ? (
            <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />
        ) : (
            <Text modifiers={modifiers}>{props.timeText}</Text>
        );
    }

    function renderProgress(style) {
        const modifiers = [progressViewStyle(style), labelsHidden(), tint(statusColor)];
        return hasCountdown ? (
            <ProgressView timerInterval={timerInterval} countsDown modifiers={modifiers} />
        ) : null;
    }

    function renderDestination(size) {
        return renderText(props.destination, {
            size,
            color: WHITE,
            weight: 'semibold',
            isStruck: props.isCancelled,
        });
    }

    function renderTimes() {
        if (wasDue) {
            return renderText(props.staleText, {
                size: 15,
                color: WHITE,
                weight: 'semibold',
                priority: 1,
            });
        }
        return (
            <HStack spacing={5} modifiers={[layoutPriority(1)]}>
                {renderText(props.scheduledText, { isStruck: true, priority: 1 })}
                {props.isCancelled
                    ? null
                    : renderText(props.timeText, {
                          size: 15,
                          color: WHITE,
                          weight: 'bold',
                          priority: 1,
                      })}
                {renderText(props.statusText, { size: 15, color: statusColor, weight: 'semibold' })}
            </HStack>
        );
    }

    function renderDetails() {
        const platformColor = props.hasPlatformChanged ? toneColors.warning : WHITE;
        return (
            <VStack alignment="leading" spacing={4}>
                <HStack spacing={5}>
                    {renderSymbol(13)}
                    {renderTimes()}
                    <Spacer minLength={0} />
                </HStack>
                {renderProgress('linear')}
                <HStack spacing={8}>
                    {renderText(props.stopName, { size: 13 })}
                    <Spacer minLength={0} />
                    {renderText(props.platformText, {
                        size: 13,
                        color: platformColor,
                        weight: 'semibold',
                        priority: 1,
                    })}
                </HStack>
                <HStack spacing={8}>
                    {renderText(props.nextText, { size: 13 })}
                    <Spacer minLength={0} />
                    {isStale && !wasDue
                        ? renderText(props.staleText, { size: 13, color: WHITE, priority: 1 })
                        : null}
                </HStack>
            </VStack>
        );
    }

    return {
        compactLeading: <HStack modifiers={spokenModifiers}>{renderBadge(13)}</HStack>,
        compactTrailing: (
            <HStack spacing={1} modifiers={[padding({ trailing: 4 })].concat(spokenModifiers)}>
                {renderSymbol(10)}
                {renderCountdown(14, getSymbolName() ? 35 : 44)}
            </HStack>
        ),
        // The opaque disc covers the timer label that SwiftUI draws inside a circular ProgressView.
        minimal: (
            <ZStack alignment="bottomTrailing" modifiers={spokenModifiers}>
                <ZStack modifiers={[frame({ width: 32, height: 32 })]}>
                    {renderProgress('circular')}
                    <Circle
                        modifiers={[
                            foregroundStyle(props.badge.fillColor),
                            frame({ width: 23, height: 23 }),
                        ]}
                    />
                    {renderLineName(10, 21, 21)}
                </ZStack>
                <ZStack modifiers={[background('#000000', shapes.circle())]}>
                    {renderSymbol(9)}
                </ZStack>
            </ZStack>
        ),
        expandedLeading: (
            <HStack modifiers={[padding({ leading: 6, top: 4 }), accessibilityHidden(true)]}>
                {renderBadge(17)}
            </HStack>
        ),
        expandedTrailing: (
            <HStack modifiers={[padding({ trailing: 6 })]}>{renderCountdown(30, 92)}</HStack>
        ),
        expandedBottom: (
            <VStack
                alignment="leading"
                spacing={2}
                modifiers={[padding({ horizontal: 6 })].concat(spokenModifiers)}
            >
                {renderDestination(17)}
                {renderDetails()}
            </VStack>
        ),
        banner: (
            <VStack
                alignment="leading"
                spacing={6}
                modifiers={[padding({ all: 14 }), activityBackgroundTint('#000000')].concat(
                    spokenModifiers,
                )}
            >
                <HStack spacing={8}>
                    {renderBadge(17)}
                    {renderDestination(18)}
                    <Spacer minLength={0} />
                    {renderCountdown(34, 104)}
                </HStack>
                {renderDetails()}
            </VStack>
        ),
        bannerSmall: (
            <VStack
                alignment="leading"
                spacing={2}
                modifiers={[padding({ all: 8 }), activityBackgroundTint('#000000')].concat(
                    spokenModifiers,
                )}
            >
                <HStack spacing={4}>
                    {renderBadge(13)}
                    <Spacer minLength={0} />
                    {renderSymbol(12)}
                    {renderCountdown(22, 68)}
                </HStack>
                {renderDestination(14)}
            </VStack>
        ),
    };
}

export default createLiveActivity('DepartureActivity', DepartureActivity);
