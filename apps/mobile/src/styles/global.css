@tailwind base;
@tailwind components;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: theme("colors.page");
}

/* The phone's layout, centred in a wide window. */
#root {
  display: flex;
  max-width: 560px;
  margin: 0 auto;
}
