// Keeps a public page current. The server renders each update, so this script holds no scoring or formatting.
const PING_INTERVAL_MS = 15_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const ROW_ANIMATION_MS = 500;
const TV_SCROLL_INTERVAL_MS = 8000;

const main = document.querySelector('main');
const topic = document.querySelector('meta[name="realtime-topic"]').content;
const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
let retryDelayMs = MIN_RETRY_DELAY_MS;

function getRowOffsets() {
  return new Map([...main.querySelectorAll('tr[id]')].map((row) => [row.id, row.offsetTop]));
}

function replaceContent(html) {
  const previousOffsets = getRowOffsets();
  main.innerHTML = html;
  if (reducedMotion.matches) return;
  for (const [id, offset] of getRowOffsets()) {
    const distance = (previousOffsets.get(id) ?? offset) - offset;
    if (distance === 0) continue;
    const keyframes = { transform: [`translateY(${distance}px)`, 'none'] };
    document.getElementById(id).animate(keyframes, { duration: ROW_ANIMATION_MS, easing: 'ease-out' });
  }
}

function connectSocket() {
  const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/realtime`);
  let hasAnswered = false;

  // A connection that lost its signal can stay open for minutes without a close event.
  const pingTimer = setInterval(() => {
    if (!hasAnswered) return reconnectSocket();
    hasAnswered = false;
    socket.send(JSON.stringify({ type: 'ping' }));
  }, PING_INTERVAL_MS);

  function reconnectSocket() {
    clearInterval(pingTimer);
    socket.onclose = socket.onmessage = null;
    socket.close();
    document.body.classList.add('disconnected');
    setTimeout(connectSocket, retryDelayMs * (0.5 + Math.random()));
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  socket.onopen = () => socket.send(JSON.stringify({ type: 'subscribe', topic }));
  socket.onclose = reconnectSocket;
  socket.onmessage = (event) => {
    const message = JSON.parse(event.data);
    hasAnswered = true;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    document.body.classList.remove('disconnected');
    if (message.type === 'html') replaceContent(message.html);
    if (message.error?.code === 'notFound') location.reload();
  };
}

// Nobody scrolls a television, so it pages through the results and starts again.
function scrollToNextPage() {
  const isAtEnd = scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  scrollTo({
    top: isAtEnd ? 0 : scrollY + 0.8 * innerHeight,
    behavior: reducedMotion.matches ? 'auto' : 'smooth',
  });
}

if (new URLSearchParams(location.search).has('tv')) {
  document.documentElement.classList.add('tv');
  setInterval(scrollToNextPage, TV_SCROLL_INTERVAL_MS);
}
connectSocket();
