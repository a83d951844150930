import { pressButton, renderScreen } from '../../testing/renderScreen';

it('prints the viewer’s upcoming assignments', async () => {
  const { platform } = await renderScreen('MyAssignments', undefined, { viewer: 'publisher' });

  await pressButton(/print/i);
  await pressButton('Print');

  expect(platform.createPdf).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'Riverside 2027-01-11 Ana Ribeiro.pdf',
      html: expect.stringContaining('Central Station'),
    }),
  );
});
