use std::ops::{Add, Mul, Sub};

#[derive(Clone, Copy, Debug, Default)]
pub struct Vector {
    pub x: f32,
    pub y: f32,
}

impl Vector {
    pub const fn new(x: f32, y: f32) -> Self {
        Self { x, y }
    }

    pub fn dot(self, other: Self) -> f32 {
        self.x * other.x + self.y * other.y
    }

    pub fn compute_length(self) -> f32 {
        self.x.hypot(self.y)
    }

    /// Turned a quarter clockwise on screen, so that right becomes down.
    pub fn to_perpendicular(self) -> Self {
        Self::new(-self.y, self.x)
    }
}

impl Add for Vector {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self::new(self.x + other.x, self.y + other.y)
    }
}

impl Sub for Vector {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self::new(self.x - other.x, self.y - other.y)
    }
}

impl Mul<f32> for Vector {
    type Output = Self;

    fn mul(self, factor: f32) -> Self {
        Self::new(self.x * factor, self.y * factor)
    }
}

/// A rotated rectangle in a photo's pixels.
#[derive(Clone, Copy, Debug)]
pub struct Region {
    pub center: Vector,
    /// The unit vector along its width, within 45 degrees of the photo's x axis.
    pub right: Vector,
    pub width: f32,
    pub height: f32,
}

impl Region {
    pub fn new_upright(center: Vector, width: f32, height: f32) -> Self {
        Self { center, right: Vector::new(1.0, 0.0), width, height }
    }

    pub fn get_down(&self) -> Vector {
        self.right.to_perpendicular()
    }

    /// The photo's point at `offset` from the centre, along the region's own axes.
    pub fn to_photo_point(self, offset: Vector) -> Vector {
        self.center + self.right * offset.x + self.get_down() * offset.y
    }

    /// The inverse of `to_photo_point`.
    pub fn to_local_offset(self, point: Vector) -> Vector {
        Vector::new((point - self.center).dot(self.right), (point - self.center).dot(self.get_down()))
    }

    pub fn list_corners(&self) -> [Vector; 4] {
        [(-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5)]
            .map(|(x, y)| self.to_photo_point(Vector::new(x * self.width, y * self.height)))
    }

    pub fn extend_right(self, distance: f32) -> Self {
        Self { center: self.center + self.right * (distance / 2.0), width: self.width + distance, ..self }
    }

    pub fn is_column(&self) -> bool {
        self.height > 2.0 * self.width
    }

    /// Whether `next` continues this text: to its right on the same line, or on the line below.
    pub fn is_followed_by(&self, next: &Self) -> bool {
        let offset = self.to_local_offset(next.center);
        let line_height = self.height.max(next.height);
        let half_widths = (self.width + next.width) / 2.0;
        let is_beside = offset.y.abs() < 0.6 * line_height
            && offset.x > 0.4 * self.width
            && offset.x - half_widths < 3.0 * line_height;
        let is_below =
            (0.4 * line_height..2.0 * line_height).contains(&offset.y) && offset.x.abs() < half_widths;
        line_height < 2.5 * self.height.min(next.height) && (is_beside || is_below)
    }

    /// The smallest rectangle around `points`, to the nearest degree.
    pub fn enclose_points(points: &[Vector]) -> Self {
        let enclose_at = |degrees: i32| {
            let (sine, cosine) = (degrees as f32).to_radians().sin_cos();
            let frame =
                Self { center: Vector::default(), right: Vector::new(cosine, sine), width: 0.0, height: 0.0 };
            let (mut low, mut high) = (Vector::new(f32::MAX, f32::MAX), Vector::new(f32::MIN, f32::MIN));
            for offset in points.iter().map(|point| frame.to_local_offset(*point)) {
                low = Vector::new(low.x.min(offset.x), low.y.min(offset.y));
                high = Vector::new(high.x.max(offset.x), high.y.max(offset.y));
            }
            Self {
                center: frame.to_photo_point((low + high) * 0.5),
                width: high.x - low.x + 1.0,
                height: high.y - low.y + 1.0,
                ..frame
            }
        };
        let compute_area = |region: &Self| region.width * region.height;
        (-44..45)
            .map(enclose_at)
            .min_by(|first, second| compute_area(first).total_cmp(&compute_area(second)))
            .expect("the range is not empty")
    }
}
