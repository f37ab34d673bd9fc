export default {
    live: {
        en: 'Live · %{count} s ago',
        de: 'Live · vor %{count} s',
        fr: 'Temps réel · il y a %{count} s',
        es: 'En tiempo real · hace %{count} s',
        tr: 'Canlı · %{count} sn önce',
    },
    plannedOnly: {
        en: 'Planned times',
        de: 'Fahrplanzeiten',
        fr: 'Horaires théoriques',
        es: 'Horario programado',
        tr: 'Planlanan saatler',
    },
    updated: {
        en: 'updated %{time}',
        de: 'Stand %{time}',
        fr: 'mis à jour %{time}',
        es: 'actualizado %{time}',
        tr: 'güncelleme %{time}',
    },
    offline: {
        en: 'Offline',
        de: 'Offline',
        fr: 'Hors ligne',
        es: 'Sin conexión',
        tr: 'Çevrimdışı',
    },
    datePattern: { en: 'DD/MM', de: 'DD.MM.', fr: 'DD/MM', es: 'DD/MM', tr: 'DD.MM' },
};
