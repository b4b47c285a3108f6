import DocumentRegistry from '../../modules/page-renderer/engine/DocumentRegistry';

async function openFirstDocument(source) {
  const registry = new DocumentRegistry(async () => ({close: jest.fn()}));
  await registry.open('first', source);
  return {registry, document: registry.get('first')};
}

test('the last closed document is reused for the same content', async () => {
  const {registry, document} = await openFirstDocument({contentHash: 'a'});
  registry.close('first');

  await registry.open('second', {contentHash: 'a'});

  expect(registry.get('second')).toBe(document);
});

test('the last closed document is freed when another is parsed', async () => {
  const {registry, document} = await openFirstDocument({contentHash: 'a'});
  registry.close('first');

  await registry.open('second', {contentHash: 'b'});

  expect(document.close).toHaveBeenCalledTimes(1);
});

test('a shared document stays open while one of its handles is', async () => {
  const {registry, document} = await openFirstDocument({contentHash: 'a'});
  await registry.open('second', {contentHash: 'a'});

  registry.close('first');
  await registry.open('third', {contentHash: 'b'});

  expect(document.close).not.toHaveBeenCalled();
});

test('a document with a password is freed as it closes', async () => {
  const {registry, document} = await openFirstDocument({
    contentHash: 'a',
    password: 'secret',
  });

  registry.close('first');

  expect(document.close).toHaveBeenCalledTimes(1);
});
