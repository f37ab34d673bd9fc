import AppIcon from './AppIcon.js';
import ListRow from './ListRow.js';

/** Radio buttons for `options`, of which `value` is selected. */
export default function OptionList({ options, value, formatOption, onChange }) {
    return options.map((option) => (
        <ListRow
            key={option}
            role="radio"
            aria-checked={option === value}
            title={formatOption(option)}
            trailing={
                option === value ? (
                    <AppIcon name="check-circle" color="primary" />
                ) : (
                    <AppIcon name="circle-outline" color="outline" />
                )
            }
            onPress={() => onChange(option)}
        />
    ));
}
