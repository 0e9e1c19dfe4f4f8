"""Pictures drawn in code."""

import io
import math
from functools import lru_cache

import numpy as np
from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT, HORIZON = 1440, 810, 520
# Top of the sky, bottom of the sky, far ridge, near ridge, ground.
SCENES = [
    ("#14265C", "#F59A4A", "#565A92", "#333E6E", "#1A2440"),
    ("#4F86D9", "#DCEBFA", "#9DB4D6", "#6C89B5", "#E8EEF6"),
    ("#3C8FD0", "#FBE7B8", "#D79A63", "#B5683C", "#D9A866"),
    ("#5E9BD8", "#E4F2E2", "#7FA9A0", "#4C8372", "#6C9A55"),
    ("#0A1030", "#5B4A8A", "#2C2F5E", "#1C2148", "#11162E"),
]
TILE_SIZE = 256
RADAR_LEVELS = [0.5, 0.85, 1.15, 1.4, 1.6]
RADAR_COLORS = np.array(
    [(0, 0, 0, 0), (120, 210, 130, 170), (40, 165, 80, 220), (245, 215, 60, 240),
     (240, 140, 40, 255), (215, 50, 45, 255)],
    dtype=np.uint8,
)  # fmt: skip


@lru_cache(maxsize=32)
def draw_landscape(number: int) -> bytes:
    """A truck on a road below two ridges."""
    sky_top, sky_bottom, far_ridge, near_ridge, ground = SCENES[number % len(SCENES)]
    image = Image.new("RGB", (WIDTH, HEIGHT), ground)
    gradient = Image.linear_gradient("L").resize((WIDTH, HORIZON))
    image.paste(ImageOps.colorize(gradient, sky_top, sky_bottom))
    draw = ImageDraw.Draw(image)
    draw.circle((380 + number * 263 % 700, 250), 80, fill="#FFF0D2")
    for color, height, period in ((far_ridge, 190, 170), (near_ridge, 100, 110)):
        ridge = [
            (x, HORIZON - height * (1 + 0.45 * math.sin(x / period + number) * math.cos(x / 310)))
            for x in range(0, WIDTH + 1, 60)
        ]
        draw.polygon([(0, HORIZON), *ridge, (WIDTH, HORIZON)], fill=color)
    draw.rectangle((0, 610, WIDTH, 730), fill="#222838")
    for x in range(20, WIDTH, 150):
        draw.rectangle((x, 684, x + 80, 691), fill="#F7B13C")
    _draw_truck(draw, left=400 + number * 47 % 90, color=("#C2281E", "#1560F0")[number % 2])
    output = io.BytesIO()
    image.reduce(2).save(output, "JPEG", quality=88)
    return output.getvalue()


def _draw_truck(draw: ImageDraw.ImageDraw, left: int, color: str) -> None:
    draw.rectangle((left + 20, 605, left + 560, 628), fill="#0A1020")
    draw.rounded_rectangle((left, 475, left + 420, 605), 6, fill="#F4F7FC")
    cab = [(432, 620), (432, 485), (490, 495), (528, 555), (585, 568), (588, 620)]
    draw.polygon([(left + x, y) for x, y in cab], fill=color)
    window = [(470, 520), (497, 520), (517, 555), (470, 555)]
    draw.polygon([(left + x, y) for x, y in window], fill="#CFE3FA")
    for x in (55, 108, 365, 418, 548):
        draw.circle((left + x, 634), 24, fill="#0A1020")
        draw.circle((left + x, 634), 10, fill="#AAB4C6")


def draw_radar_tile(z: int, x: int, y: int) -> bytes:
    """Bands of rain, as a sum of waves over the Web Mercator square."""
    steps = np.arange(TILE_SIZE) / TILE_SIZE
    east, south = np.meshgrid((x + steps) / 2**z * 360, (y + steps) / 2**z * 360)
    intensity = (
        np.sin(1.3 * east + 0.7 * south + 1.2)
        + 0.45 * np.sin(2.9 * south - 1.1 * east)
        + 0.22 * np.sin(7 * east + 2 * np.sin(5 * south))
        + 0.1 * np.sin(17 * south + 3 * np.sin(11 * east))
    )
    output = io.BytesIO()
    Image.fromarray(RADAR_COLORS[np.digitize(intensity, RADAR_LEVELS)]).save(output, "PNG")
    return output.getvalue()
