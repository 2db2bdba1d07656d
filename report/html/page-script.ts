import { CHIP_PLAYBACK } from '~/contract/limits';

/** Runs in the reader's browser. Without it the report still reads, and the video still plays. */
export const PAGE_SCRIPT = `
const all = (selector) => [...document.querySelectorAll(selector)];
const [video, speed] = all('video, .speed');

if (video) {
    const showFailure = () => {
        video.hidden = speed.hidden = true;
        all('.unplayable')[0].hidden = false;
        for (const chip of all('[data-start]')) chip.disabled = true;
    };
    // A browser that knows only the sound's codec reports no error, and shows no picture.
    const checkPlayable = () => {
        if (video.error || (video.readyState > 0 && video.videoWidth === 0)) showFailure();
    };
    video.addEventListener('error', checkPlayable);
    video.addEventListener('loadeddata', checkPlayable);
    checkPlayable();

    const play = (startSec, rate) => {
        video.currentTime = startSec;
        video.defaultPlaybackRate = video.playbackRate = rate;
        video.play().catch(() => {});
    };
    addEventListener('click', ({ target, clientX }) => {
        const control = target.closest('[data-start], [data-from]');
        if (!control) return;
        const { start, from, to } = control.dataset;
        if (start) play(Number(start), ${CHIP_PLAYBACK.rate});
        if (from) {
            const { left, width } = control.getBoundingClientRect();
            play(Number(from) + ((clientX - left) / width) * (to - from), 1);
        }
    });
    speed.addEventListener('click', () => {
        video.playbackRate = video.playbackRate < 1 ? video.playbackRate * 2 : ${CHIP_PLAYBACK.rate};
    });
    video.addEventListener('ratechange', () => {
        speed.lastElementChild.textContent = video.playbackRate + '×';
    });
}

const [nav] = all('nav');
const [pinned] = all('.pinned');
const markSection = () => {
    const { bottom, height } = pinned.getBoundingClientRect();
    const beside = pinned.offsetWidth < innerWidth * 0.6;
    document.documentElement.style.scrollPaddingTop = (beside ? 0 : height) + 'px';
    const atEnd = scrollY > 0 && scrollY + innerHeight >= document.documentElement.scrollHeight - 2;
    const line = atEnd ? innerHeight : (beside ? 0 : bottom) + 40;
    const reached = all('section').filter((section) => section.getBoundingClientRect().top <= line);
    const current = nav.children[Math.max(0, reached.length - 1)];
    if (current.getAttribute('aria-current') === 'true') return;
    for (const link of nav.children) link.setAttribute('aria-current', link === current);
    nav.scrollLeft = current.offsetLeft - (nav.offsetWidth - current.offsetWidth) / 2;
};
addEventListener('scroll', markSection);
new ResizeObserver(markSection).observe(pinned);
`;
