"""Draws highway scenes for the sample posts, messages and articles."""

import io
import random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 720
HORIZON = 450
# Sky top, sky bottom, sun, far ridge, near ridge, ground, road.
THEMES = {
    "dusk": ("#1B2A63", "#F59A4B", "#FFE9C7", "#5A568C", "#36406F", "#1C2643", "#0C1222"),
    "snow": ("#7FA3CF", "#E9F0F8", "#FFFFFF", "#B7C6DC", "#8C9FBE", "#F1F5FA", "#4A5568"),
    "desert": ("#3E8EDB", "#FBE3B4", "#FFF8E1", "#D9915B", "#B4623A", "#DDB27A", "#3B3A3F"),
    "prairie": ("#4C9BE8", "#DCEEFB", "#FFFBE6", "#8FB8A0", "#5E9467", "#A9BE5C", "#3D4350"),
    "night": ("#050A1C", "#22346B", "#EDF2FF", "#1A2650", "#111A3A", "#0B1228", "#060A16"),
}


def draw_highway_scene(theme: str, seed: int = 0) -> bytes:
    """Return a JPEG. `theme` is a key of THEMES, and `seed` varies the ridges and the sun."""
    sky_top, sky_bottom, sun, far_ridge, near_ridge, ground, road = THEMES[theme]
    generator = random.Random(f"{theme}{seed}")
    image = Image.new("RGB", (WIDTH, HEIGHT), ground)
    sky = Image.linear_gradient("L").resize((WIDTH, HORIZON))
    image.paste(ImageOps.colorize(sky, sky_top, sky_bottom))
    draw = ImageDraw.Draw(image)

    draw.circle((generator.randint(250, 950), generator.randint(150, 250)), 62, sun)
    relief = 0.3 if theme == "prairie" else 1
    for color, height in ((far_ridge, 260 * relief), (near_ridge, 150 * relief)):
        peaks = [
            (x + generator.randint(-50, 50), HORIZON - height * generator.uniform(0.3, 1))
            for x in range(-60, WIDTH + 200, 150)
        ]
        draw.polygon([(-100, HORIZON), *peaks, (WIDTH + 200, HORIZON)], color)
    _draw_road(draw, road, generator.randint(520, 680))

    output = io.BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


def _draw_road(draw: ImageDraw.ImageDraw, color: str, center: int) -> None:
    draw.polygon(
        [(center - 14, HORIZON), (center + 14, HORIZON), (1050, HEIGHT), (150, HEIGHT)], color
    )
    for start, end in ((0.04, 0.1), (0.18, 0.3), (0.42, 0.6), (0.76, 1)):
        points = [
            (center + (600 - center) * step, HORIZON + (HEIGHT - HORIZON) * step)
            for step in (start, end)
        ]
        draw.line(points, "#F7B13C", width=round(3 + 12 * start))
    left = center + 26
    for wheel_left in (left + 6, left + 62):
        draw.rounded_rectangle((wheel_left, 510, wheel_left + 22, 540), 5, "#05070D")
    draw.rounded_rectangle((left, 410, left + 90, 520), 4, "#EEF2FA", "#9AA6C0", 2)
    draw.line((left + 45, 414, left + 45, 512), "#9AA6C0", 2)
    for light_left in (left + 12, left + 78):
        draw.circle((light_left, 520), 5, "#FF4B3E")
