export function AiImageTools() {
  return null;
}
