import { startTestBackend } from '~/dev/server/test-backend';
import { makeUpload, newUser, startShare } from '~/test/server/fixtures';

let backend;

beforeAll(async () => {
    backend = await startTestBackend();
});
afterAll(() => backend.close());

test('the fighter’s box reaches other devices, and is outlined on the shared page', async () => {
    const [user, upload] = await Promise.all([newUser(backend), makeUpload()]);
    upload.keyFrames[0].box = [0.1, 0.2, 0.3, 0.9];

    const { id } = await user.analyse(upload);

    const { keyFrames } = await user.call('getKeyFrames', { params: { id } });
    expect(keyFrames).toEqual(upload.keyFrames);
    const { url } = await startShare(user, id, null);
    expect(await (await fetch(url)).text()).toContain('d="M0.1 0.2V0.9H0.3V0.2Z"');
});
