//! Drawn stand-ins for the photos that users take.

use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};

const INK: Rgb<u8> = Rgb([24, 40, 110]);

pub fn encode_image(image: &RgbImage, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.write_to(&mut output, format).expect("image encodes");
    output.into_inner()
}

/// A JPEG of a printed page on a desk. Each `variant` gives different content.
pub fn draw_document(variant: u32) -> Vec<u8> {
    let image = RgbImage::from_fn(240, 320, |x, y| {
        let line_end = 120 + (y / 16 * 37 + variant * 13) % 85;
        let is_page = (18..222).contains(&x) && (16..304).contains(&y);
        let is_heading = (34..130).contains(&x) && (34..44).contains(&y);
        let is_text = (34..line_end).contains(&x) && (64..240).contains(&y) && y % 16 < 3;
        let is_stamp = (22.0..25.0).contains(&f64::hypot(f64::from(x) - 176.0, f64::from(y) - 268.0));
        match () {
            () if is_stamp || is_heading => INK,
            () if is_text => Rgb([130, 135, 145]),
            () if is_page => Rgb([250, 249, 244]),
            () => Rgb([122, 104, 84]),
        }
    });
    encode_image(&image, ImageFormat::Jpeg)
}

/// A PNG of a looping pen stroke.
pub fn draw_signature() -> Vec<u8> {
    let mut image = RgbImage::from_pixel(360, 140, Rgb([255, 255, 255]));
    for step in 0..3000 {
        let angle = f64::from(step) / 80.0;
        let x = 50.0 + angle * 7.0 + 16.0 * angle.cos();
        let y = 70.0 + (44.0 - angle) * angle.sin() * (angle * 0.31).cos();
        for (x_offset, y_offset) in [(0, 0), (1, 0), (0, 1), (1, 1)] {
            image.put_pixel(x as u32 + x_offset, y as u32 + y_offset, INK);
        }
    }
    encode_image(&image, ImageFormat::Png)
}
