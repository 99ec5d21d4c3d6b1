// Plain JavaScript, because it must run on any Node version.
if (Number.parseInt(process.versions.node) < 24) {
  console.error(`Node 24 or newer is required; this is Node ${process.versions.node}.`);
  process.exit(1);
}
