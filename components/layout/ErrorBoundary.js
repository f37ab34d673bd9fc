import { Component } from 'react';

import { getCurrentTranslator } from '../../includes/stores/deviceStore.js';
import ActionButton from './ActionButton.js';
import EmptyState from './EmptyState.js';
import ScrollScreen from './ScrollScreen.js';

/** After a render error, offers to mount `children` again. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        const translate = getCurrentTranslator();
        return (
            <ScrollScreen>
                <EmptyState
                    icon="alert-circle-outline"
                    title={translate('common.crashTitle')}
                    text={translate('common.crashText')}
                >
                    <ActionButton
                        variant="filled"
                        label={translate('common.backToStops')}
                        onPress={() => this.setState({ hasError: false })}
                    />
                </EmptyState>
            </ScrollScreen>
        );
    }
}
