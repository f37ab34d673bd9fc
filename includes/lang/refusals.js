// The keys are the refusals of followDeparture and armAlert.
export default {
    permissionDenied: {
        en: 'Notifications are off for Kieztakt. Turn them on to follow departures and get alerts.',
        de: 'Mitteilungen für Kieztakt sind aus. Schalte sie ein, um Abfahrten zu verfolgen und Alarme zu erhalten.',
        fr: 'Les notifications de Kieztakt sont désactivées. Activez-les pour suivre un départ et recevoir des alertes.',
        es: 'Las notificaciones de Kieztakt están desactivadas. Actívalas para seguir salidas y recibir alertas.',
        tr: 'Kieztakt bildirimleri kapalı. Kalkışları takip etmek ve uyarı almak için açın.',
    },
    activitiesDisabled: {
        en: 'The Live Activity couldn’t start. Check that Live Activities are on for Kieztakt.',
        de: 'Die Live-Aktivität ließ sich nicht starten. Prüfe, ob Live-Aktivitäten für Kieztakt erlaubt sind.',
        fr: 'L’activité en direct n’a pas démarré. Vérifiez qu’elles sont autorisées pour Kieztakt.',
        es: 'No se ha podido iniciar la actividad en directo. Comprueba que están activadas para Kieztakt.',
        tr: 'Canlı Etkinlik başlatılamadı. Kieztakt için Canlı Etkinlikler’in açık olduğunu kontrol edin.',
    },
    tripFollowed: {
        en: 'You already follow this trip from another stop.',
        de: 'Du verfolgst diese Fahrt schon ab einem anderen Halt.',
        fr: 'Vous suivez déjà ce trajet depuis un autre arrêt.',
        es: 'Ya sigues este viaje desde otra parada.',
        tr: 'Bu seferi zaten başka bir duraktan takip ediyorsunuz.',
    },
    activityLimit: {
        en: 'You can follow up to %{activityLimit} departures. Stop one first.',
        de: 'Du kannst bis zu %{activityLimit} Abfahrten verfolgen. Beende zuerst eine.',
        fr: 'Vous pouvez suivre jusqu’à %{activityLimit} départs. Arrêtez-en un d’abord.',
        es: 'Puedes seguir hasta %{activityLimit} salidas. Deja de seguir una primero.',
        tr: 'En fazla %{activityLimit} kalkış takip edebilirsiniz. Önce birini bırakın.',
    },
    alertLimit: {
        en: 'You can have up to %{alertLimit} alerts. Delete one first.',
        de: 'Du kannst bis zu %{alertLimit} Alarme haben. Lösche zuerst einen.',
        fr: 'Vous pouvez avoir jusqu’à %{alertLimit} alertes. Supprimez-en une d’abord.',
        es: 'Puedes tener hasta %{alertLimit} alertas. Elimina una primero.',
        tr: 'En fazla %{alertLimit} uyarınız olabilir. Önce birini silin.',
    },
    followedWithoutAlert: {
        en: 'Following without a delay alert: you already have %{alertLimit} alerts.',
        de: 'Wird ohne Verspätungsalarm verfolgt: Du hast schon %{alertLimit} Alarme.',
        fr: 'Suivi sans alerte de retard : vous avez déjà %{alertLimit} alertes.',
        es: 'Siguiendo sin alerta de retraso: ya tienes %{alertLimit} alertas.',
        tr: 'Gecikme uyarısı olmadan takip ediliyor: zaten %{alertLimit} uyarınız var.',
    },
};
