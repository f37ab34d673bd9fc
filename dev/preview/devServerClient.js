export const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL;

export async function postToDevServer(path, input) {
    const response = await fetch(DEV_SERVER_URL + path, {
        method: 'POST',
        body: JSON.stringify(input),
    });
    return response.json();
}
