packages:
  - apps/*
  - packages/*
  - server
  - tools
  - e2e

onlyBuiltDependencies:
  - better-sqlite3
  - better-sqlite3-multiple-ciphers
  - esbuild

# The backend runs its model on the CPU; these builds would add some 700 MB.
ignoredOptionalDependencies:
  - "@node-llama-cpp/*-cuda*"
  - "@node-llama-cpp/*-vulkan"
