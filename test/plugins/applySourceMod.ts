/** Runs the mod that `plugin` registers for a native source file, and returns the new contents. */
export async function applySourceMod(plugin, { platform, modName }, contents: string) {
  const config = plugin({ name: 'app', slug: 'app' });
  const { modResults } = await config.mods[platform][modName]({
    ...config,
    modRequest: { platform, modName },
    modResults: { contents },
  });
  return modResults.contents;
}
