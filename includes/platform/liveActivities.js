import DepartureActivity from '../../widgets/DepartureActivity.js';

function findInstance(activityId) {
    return DepartureActivity.getInstances().find((instance) => instance.getId() === activityId);
}

export const liveActivities = {
    getActivityIds() {
        return DepartureActivity.getInstances().map((instance) => instance.getId());
    },

    /** Returns the activity's ID. Throws if the user has turned Live Activities off. */
    startActivity({ props, staleAt }, url) {
        return DepartureActivity.start(props, url, new Date(staleAt)).getId();
    },

    async updateActivity(activityId, { props, staleAt }) {
        await findInstance(activityId)?.update(props, new Date(staleAt));
    },

    async endActivity(activityId) {
        // The default policy leaves an ended activity on the Lock Screen for up to four hours.
        await findInstance(activityId)?.end('immediate');
    },
};
