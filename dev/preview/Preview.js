import ActivityPreviews from './ActivityPreviews.js';
import ControlPanel from './ControlPanel.js';
import './preview.css';
import { openAppUrl, useSystemStore } from './standIns.js';
import WidgetPreviews from './WidgetPreviews.js';

function NotificationList() {
    const { notifications, permission } = useSystemStore();
    return (
        <section aria-label="Notifications">
            <h2>Notifications</h2>
            <label>
                <input
                    type="checkbox"
                    checked={permission === 'denied'}
                    onChange={({ target }) =>
                        useSystemStore.setState({
                            permission: target.checked ? 'denied' : 'granted',
                        })
                    }
                />
                Deny permission
            </label>
            {notifications.map(({ title, body, url }, index) => (
                <button key={index} className="notification" onClick={() => openAppUrl(url)}>
                    <strong>{title}</strong>
                    <div>{body}</div>
                </button>
            ))}
        </section>
    );
}

export default function Preview({ isSimulated, services, children }) {
    return (
        <div className="preview">
            <main className="phone">{children}</main>
            <aside>
                <h1>Kieztakt preview: {isSimulated ? 'simulated data' : 'data from VBB'}</h1>
                {isSimulated && <ControlPanel services={services} />}
                <ActivityPreviews />
            </aside>
            <aside>
                <WidgetPreviews />
                <NotificationList />
            </aside>
        </div>
    );
}
