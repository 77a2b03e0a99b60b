import { resizePhoto } from './resize-photo';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['limits the width of a landscape photo', { width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  ['limits the height of a portrait photo', { width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  ['does not enlarge a small photo', { width: 800, height: 600 }, []],
])('%s', async (_name, size, expectedCalls) => {
  Object.assign(mockImage, size);

  await resizePhoto('file:///photo.heic');

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('saves the photo as JPEG', async () => {
  await resizePhoto('file:///photo.heic');

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
