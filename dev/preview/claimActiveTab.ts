/** Only one tab can open the databases, so an older tab leaves the app when a newer one starts. */
export function claimActiveTab(): void {
    const channel = new BroadcastChannel('inkleaf-active-tab');
    channel.postMessage('claim');
    channel.onmessage = () => window.top?.location.replace('/inactive.html');
}
