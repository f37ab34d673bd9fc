import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, TextInput, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { isValidQuery, MAX_QUERY_LENGTH, searchStops } from '../includes/stops/search.js';
import { buildSearchIndex, isSearchIndexBuilt } from '../includes/stops/searchIndex.js';
import { FONTS, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../includes/theme.js';
import { useTranslator } from './hooks/useTranslator.js';
import AppIcon from './layout/AppIcon.js';
import Card from './layout/Card.js';
import EmptyState from './layout/EmptyState.js';
import IconAction from './layout/IconAction.js';
import InlineStatus from './layout/InlineStatus.js';
import SearchResultRow from './stops/SearchResultRow.js';

/** Returns the stops for `query`, or null while the index is being built. */
function useSearchResults(query) {
    const [isIndexBuilt, setIsIndexBuilt] = useState(isSearchIndexBuilt);
    useEffect(() => {
        buildSearchIndex().then(() => setIsIndexBuilt(true));
    }, []);
    return useMemo(() => (isIndexBuilt ? searchStops(query) : null), [isIndexBuilt, query]);
}

function SearchStatus({ query, isLoading }) {
    const translate = useTranslator();
    if (!isValidQuery(query)) {
        return (
            <EmptyState
                icon="magnify"
                title={translate('search.promptTitle')}
                text={translate('search.promptText')}
            />
        );
    }
    if (isLoading) {
        return <InlineStatus isLoading text={translate('search.searching')} />;
    }
    return (
        <EmptyState
            icon="map-marker-question-outline"
            title={translate('search.noResultsTitle')}
            text={translate('search.noResultsText')}
        />
    );
}

export default function SearchScreen() {
    const translate = useTranslator();
    const { colors } = useTheme();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    const stops = useSearchResults(deferredQuery);

    return (
        <View style={styles.screen}>
            <Card style={styles.field}>
                <AppIcon name="magnify" />
                <TextInput
                    role="searchbox"
                    aria-label={translate('search.fieldLabel')}
                    placeholder={translate('search.fieldLabel')}
                    placeholderTextColor={colors.onSurfaceVariant}
                    selectionColor={colors.primary}
                    value={query}
                    onChangeText={setQuery}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus
                    autoCorrect={false}
                    autoCapitalize="none"
                    enterKeyHint="search"
                    style={[styles.input, { color: colors.onSurface }]}
                />
                {query !== '' && (
                    <IconAction
                        icon="close"
                        label={translate('search.clear')}
                        onPress={() => setQuery('')}
                    />
                )}
            </Card>
            <FlatList
                data={stops}
                renderItem={({ item }) => <SearchResultRow stop={item} />}
                ItemSeparatorComponent={() => <Divider />}
                ListEmptyComponent={
                    <SearchStatus query={deferredQuery} isLoading={stops === null} />
                }
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                automaticallyAdjustKeyboardInsets
                contentInsetAdjustmentBehavior="automatic"
                contentContainerStyle={styles.results}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginHorizontal: SCREEN_MARGIN,
        marginVertical: 4,
        paddingLeft: 16,
        paddingRight: 8,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TARGET_SIZE,
        fontFamily: FONTS.regular,
        fontSize: 17,
    },
    results: { paddingHorizontal: SCREEN_MARGIN },
});
