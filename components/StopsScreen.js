import ScreenMenu from './navigation/ScreenMenu.js';
import PinList from './stops/PinList.js';

export default function StopsScreen({ route }) {
    return (
        <>
            <PinList />
            {route.params?.isMenuOpen && <ScreenMenu />}
        </>
    );
}
