@tailwind base;
@tailwind components;
@tailwind utilities;

input {
  text-overflow: ellipsis;
}
