"""The dish classifier: a small residual CNN that also outputs its embedding."""

from torch import Tensor, nn
from torch.nn import functional

EMBEDDING_SIZE = 768
MIN_DYNAMIC_RANGE = 0.1


def apply_auto_contrast(images: Tensor) -> Tensor:
    """Scales each channel's brightest region to 1, then the darkest value to 0.

    This cancels exposure and the color of the light. It is part of the graph so that
    training and the server cannot differ.
    """
    regions = functional.avg_pool2d(images, 4).contiguous()
    white_point = regions.amax(dim=(2, 3), keepdim=True).clamp(min=MIN_DYNAMIC_RANGE)
    black_point = (regions / white_point).amin(dim=(1, 2, 3), keepdim=True)
    dynamic_range = (1 - black_point).clamp(min=MIN_DYNAMIC_RANGE)
    return ((images / white_point - black_point) / dynamic_range).clamp(0.0, 1.2)


def create_convolution(
    input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    padding = (kernel_size - stride + 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class ResidualConvolution(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channels, channels)

    def forward(self, features: Tensor) -> Tensor:
        residual: Tensor = self.convolution(features)
        return features + residual


class DishClassifier(nn.Module):
    def __init__(self, label_count: int) -> None:
        super().__init__()
        # A stride-4 stem skips the high-resolution activations that are slowest on a CPU.
        self.features = nn.Sequential(
            create_convolution(3, 48, kernel_size=6, stride=4),
            create_convolution(48, 96, stride=2),
            ResidualConvolution(96),
            create_convolution(96, 208, stride=2),
            ResidualConvolution(208),
            ResidualConvolution(208),
            create_convolution(208, EMBEDDING_SIZE, kernel_size=1),
        )
        self.head = nn.Sequential(nn.Dropout(0.2), nn.Linear(EMBEDDING_SIZE, label_count))
        # Centered features make the cosine similarity of unrelated photos close to 0.
        self.embedding_norm = nn.BatchNorm1d(EMBEDDING_SIZE, affine=False)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        """Maps RGB `images` in [0, 1] to (logits, embedding)."""
        features = self.features((apply_auto_contrast(images) - 0.5) * 4)
        embedding = self.embedding_norm(features.mean(dim=(2, 3)))
        return self.head(embedding), embedding
