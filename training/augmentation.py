"""Batch augmentation that imitates a phone camera pointed at a plate.

Batches are sampled in random order, so a fixed slice of one is a random subset. Each costly
distortion runs on a slice only.
"""

import math
import random

import torch
from torch import Tensor
from torch.nn import functional

SHRUNK_FRACTION = 0.15
CUTOUT_PASTE_PROBABILITY = 0.7


def sample_uniform(images: Tensor, low: float, high: float, channels: int = 1) -> Tensor:
    """Returns one random value per image and channel, broadcastable to `images`."""
    return torch.empty(len(images), channels, 1, 1, device=images.device).uniform_(low, high)


def resize_images(images: Tensor, height: int, width: int) -> Tensor:
    return functional.interpolate(images, (height, width), mode="bilinear", antialias=True)


def create_sampling_grid(extents: Tensor, size: int) -> Tensor:
    """Returns a random crop, flip and rotation. An extent above 1 shrinks the photo."""
    extents = extents.flatten()
    angles = torch.randn_like(extents) * 0.08
    angles += (torch.rand_like(extents) < 0.05) * torch.randint_like(extents, 1, 4) * math.pi / 2
    aspect_ratios = torch.empty_like(extents).uniform_(0.9, 1.1)
    widths = extents * aspect_ratios * torch.randn_like(extents).sign()
    heights = extents / aspect_ratios
    offsets = (1 - extents).abs() * extents.new_empty(2, len(extents)).uniform_(-0.8, 0.8)
    x_row = torch.stack([widths * angles.cos(), -heights * angles.sin(), offsets[0]], dim=1)
    y_row = torch.stack([widths * angles.sin(), heights * angles.cos(), offsets[1]], dim=1)
    matrices = torch.stack([x_row, y_row], dim=1)
    return functional.affine_grid(matrices, [len(extents), 3, size, size], align_corners=False)


def sample_pixels(images: Tensor, grid: Tensor) -> Tensor:
    return functional.grid_sample(images, grid, padding_mode="reflection", align_corners=False)


def create_backgrounds(photos: Tensor, count: int, size: int) -> Tensor:
    """Returns table-like surfaces: low-contrast close-ups of uint8 `photos`."""
    sources = photos[torch.randint(len(photos), (count,))] / 255
    crops = sample_pixels(sources, create_sampling_grid(sample_uniform(sources, 0.1, 0.7), size))
    return crops.lerp(crops.mean(dim=(2, 3), keepdim=True), sample_uniform(crops, 0, 1))


def create_photo_mask(grid: Tensor) -> Tensor:
    """Returns where `grid` is inside the photo, cut at random to a square or a round plate."""
    x, y = grid.unsqueeze(1).unbind(dim=-1)
    is_round = sample_uniform(grid, 0, 1) < 0.5
    return torch.where(is_round, x * x + y * y < 1.15, torch.maximum(x.abs(), y.abs()) < 1)


def create_cutout_mask(images: Tensor) -> Tensor:
    """Returns the non-white pixels, eroded so that no white outline identifies the label."""
    return functional.max_pool2d(images.amin(dim=1, keepdim=True), 5, stride=1, padding=2) < 0.96


def distort_geometry(
    photos: Tensor, is_cutout: Tensor, background_photos: Tensor, size: int
) -> Tensor:
    """Crops `photos`, and pastes shrunk photos and cut-outs on white onto backgrounds."""
    sources = photos / 255
    if size * 2 <= photos.shape[-1]:
        sources = functional.avg_pool2d(sources, 2)
    shrunk_count = math.ceil(len(photos) * SHRUNK_FRACTION)
    extents = sample_uniform(photos, 0.65, 1.0)
    extents[:shrunk_count].uniform_(1.05, 1.7)
    grid = create_sampling_grid(extents, size)
    images = sample_pixels(sources, grid)

    is_foreground = torch.ones_like(images[:, :1], dtype=torch.bool)
    is_pasted = is_cutout & (sample_uniform(photos, 0, 1).flatten() < CUTOUT_PASTE_PROBABILITY)
    is_foreground[is_pasted] = create_cutout_mask(images[is_pasted])
    is_foreground[:shrunk_count] &= create_photo_mask(grid[:shrunk_count])
    is_pasted[:shrunk_count] = True
    backgrounds = create_backgrounds(background_photos, int(is_pasted.sum()), size)
    images[is_pasted] = torch.where(is_foreground[is_pasted], images[is_pasted], backgrounds)
    return images


def distort_color(images: Tensor) -> Tensor:
    """Varies saturation and the tone curve, which auto-contrast does not cancel."""
    gray = images.mean(dim=1, keepdim=True)
    images = gray.lerp(images, sample_uniform(images, 0.7, 1.2)).clamp_(0, 1)
    curvature = sample_uniform(images, -0.4, 0.4) + sample_uniform(images, -0.1, 0.1, channels=3)
    return images.lerp_(images * images, curvature)


def blur_images(images: Tensor) -> Tensor:
    """Resamples each axis by its own factor, which covers defocus and motion blur."""
    size = images.shape[-1]
    height = round(size * random.uniform(0.3, 0.9))
    width = round(size * random.uniform(0.3, 0.9))
    return resize_images(resize_images(images, height, width), size, size)


def dim_images(images: Tensor) -> Tensor:
    """Applies low exposure, a warm color cast and sensor noise."""
    warm_attenuation = images.new_tensor([0, 0.2, 0.5]).view(1, 3, 1, 1)
    gain = sample_uniform(images, 0.3, 0.9) * (1 - sample_uniform(images, 0, 1) * warm_attenuation)
    noise = torch.randn_like(images[:1]) * sample_uniform(images, 0, 0.015)
    return (images * gain + noise).clamp_(0, 1)


def augment_batch(
    photos: Tensor, is_cutout: Tensor, background_photos: Tensor, size: int
) -> Tensor:
    """Maps uint8 `photos` to float images in [0, 1] of `size` by `size` pixels."""
    images = distort_color(distort_geometry(photos, is_cutout, background_photos, size))
    images[0::10] = blur_images(images[0::10])
    images[1::10] = blur_images(images[1::10])
    images[0::7] = dim_images(images[0::7])
    return images.contiguous(memory_format=torch.channels_last)
