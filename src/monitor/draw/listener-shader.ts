/**
 * Ray-marches the listener, a bust that wears headphones, so that a turned head costs the JS thread one
 * draw call. Lengths are in head radii. View axes: x right, y up, z away from the camera. Model axes:
 * x front, y left, z up.
 *
 * Uniforms: the head's three model axes in view axes, the same for the shoulders, and the size of a pixel.
 */
export const LISTENER_SHADER = `
uniform float3 headFront;
uniform float3 headLeft;
uniform float3 headUp;
uniform float3 bodyFront;
uniform float3 bodyLeft;
uniform float3 bodyUp;
uniform float pixelSize;

float3 toHead(float3 p) { return float3(dot(p, headFront), abs(dot(p, headLeft)), dot(p, headUp)); }
float3 toBody(float3 p) { return float3(dot(p, bodyFront), abs(dot(p, bodyLeft)), dot(p, bodyUp)); }

float measureEllipsoid(float3 p, float3 radii) {
  float k = length(p / radii);
  return k * (k - 1.0) / (length(p / (radii * radii)) + 0.0001);
}

float measureCapsule(float3 p, float3 a, float3 b, float radius) {
  float3 axis = b - a;
  return length(p - a - axis * clamp(dot(p - a, axis) / dot(axis, axis), 0.0, 1.0)) - radius;
}

float blend(float a, float b, float width) {
  float h = max(width - abs(a - b), 0.0) / width;
  return min(a, b) - h * h * width * 0.25;
}

float measureHeadphones(float3 h) {
  float cup = measureEllipsoid(h - float3(-0.04, 0.8, -0.1), float3(0.37, 0.24, 0.46));
  float arc = length(float2(h.y, max(h.z - 0.16, 0.0) * 0.98)) - 0.91;
  float band = length(float3(max(abs(h.x + 0.04) - 0.07, 0.0), arc, min(h.z, 0.0))) - 0.06;
  return min(cup, band);
}

float measureSkin(float3 h, float3 b) {
  float d = measureEllipsoid(h - float3(0.0, 0.0, 0.2), float3(0.92, 0.75, 0.8));
  d = blend(d, measureEllipsoid(h - float3(0.33, 0.0, -0.4), float3(0.56, 0.54, 0.72)), 0.25);
  d = -blend(-d, length(h - float3(1.05, 0.32, 0.02)) - 0.21, 0.18);
  d = blend(d, measureCapsule(h, float3(0.84, 0.0, 0.04), float3(1.03, 0.0, -0.3), 0.095), 0.14);
  float neck = measureCapsule(b, float3(-0.08, 0.0, -0.5), float3(-0.16, 0.0, -1.5), 0.38);
  float shoulders = measureCapsule(b, float3(-0.14, 0.0, -1.75), float3(-0.18, 1.2, -1.98), 0.42);
  float chest = measureEllipsoid(b - float3(-0.06, 0.0, -2.4), float3(0.66, 1.3, 0.95));
  float body = blend(neck, shoulders, 0.4);
  body = blend(body, chest, 0.3);
  return blend(d, body, 0.12);
}

float measure(float3 p) {
  float3 h = toHead(p);
  return min(measureSkin(h, toBody(p)), measureHeadphones(h));
}

half4 main(float2 position) {
  float3 p = float3(position.x, -position.y, -3.2);
  float3 nearest = p;
  float gap = 10.0;
  for (int index = 0; index < 36; index++) {
    float d = measure(p);
    if (d < gap) { gap = d; nearest = p; }
    if (d < 0.004 || p.z > 3.2) { break; }
    p.z += d;
  }
  float coverage = 1.0 - smoothstep(0.004, 0.004 + pixelSize, gap);
  if (coverage <= 0.0) { return half4(0.0); }

  float2 e = float2(0.02, -0.02);
  float3 normal = normalize(
    e.xyy * measure(nearest + e.xyy) + e.yyx * measure(nearest + e.yyx) +
    e.yxy * measure(nearest + e.yxy) + e.xxx * measure(nearest + e.xxx));
  float3 light = normalize(float3(-0.45, 0.7, -0.55));
  float diffuse = pow(0.5 + 0.5 * dot(normal, light), 2.0);
  float specular = pow(max(dot(normal, normalize(light + float3(0.0, 0.0, -1.0))), 0.0), 28.0);
  float rim = pow(1.0 - abs(normal.z), 3.0);

  float3 h = toHead(nearest);
  float3 b = toBody(nearest);
  bool isHeadphones = measureHeadphones(h) < measureSkin(h, b);
  float3 color = isHeadphones
    ? mix(float3(0.02, 0.16, 0.2), float3(0.16, 0.72, 0.82), diffuse) + 0.45 * specular
    : mix(float3(0.13, 0.2, 0.24), float3(0.93, 0.96, 0.97), diffuse) + 0.08 * specular;
  color += rim * float3(0.1, 0.26, 0.3);
  float alpha = coverage * smoothstep(-2.75, -1.55, b.z);
  return half4(half3(min(color, 1.0) * alpha), half(alpha));
}
`;
